module.exports = {
  dependency: {
    platforms: {
      android: {
        packageInstance: 'new LarasPackage(getApplication())',
        cxxModuleCMakeListsModuleName: 'laras_native',
        cxxModuleCMakeListsPath: 'CMakeLists.txt',
        cxxModuleHeaderName: 'AndroidAudioEngine',
      },
    },
  },
};
