cmake_minimum_required(VERSION 3.22.1)

# React Native loads libappmodules.so by this name.
project(appmodules)

# This uses React Native's own OnLoad.cpp for as long as this directory has no .cpp file.
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

get_filename_component(native_directory ../../../../../native ABSOLUTE)
add_subdirectory(${native_directory}/core laras_core)
add_subdirectory(${native_directory}/module laras_module)
# Also in a debug build, where unoptimized mixing would miss the audio deadline.
target_compile_options(laras_core PRIVATE -O2)

find_package(oboe REQUIRED CONFIG)

target_sources(appmodules PRIVATE
  ${native_directory}/module/turboModule/NativeAudioEngine.cpp
  audio/AndroidAudioDevice.cpp
  audio/AssetMapper.cpp
  audio/AudioSystemJni.cpp)
target_include_directories(appmodules PRIVATE ${native_directory})
target_link_libraries(appmodules laras_module oboe::oboe)
