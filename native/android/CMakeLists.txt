# Autolinking adds this directory to the app's build, and links laras_native into libappmodules.so.
cmake_minimum_required(VERSION 3.22.1)

add_subdirectory(../core laras_core)
add_subdirectory(../module laras_module)
add_subdirectory(../plugin laras_processor)
add_subdirectory(../wrapper laras_wrapper)
# Also in a debug build, where unoptimized mixing would miss the audio deadline.
target_compile_options(laras_core PRIVATE -O2)

find_package(oboe REQUIRED CONFIG)

# The linker would drop the JNI functions from a static library, because no C++ refers to them.
add_library(laras_native OBJECT
  ../module/turboModule/NativeAudioEngine.cpp
  ../plugin/turboModule/NativePlugin.cpp
  src/main/cpp/AndroidAudioDevice.cpp
  src/main/cpp/AndroidAudioEngine.cpp
  src/main/cpp/AssetMapper.cpp
  src/main/cpp/JniFunctions.cpp)
set_target_properties(laras_native PROPERTIES POSITION_INDEPENDENT_CODE ON)
target_include_directories(laras_native PUBLIC .. src/main/cpp)
target_compile_reactnative_options(laras_native PRIVATE)

# No PUBLIC or PRIVATE: React Native links more libraries without them, and CMake forbids a mix.
target_link_libraries(laras_native laras_module laras_wrapper oboe::oboe react_codegen_LarasSpec)
