cmake_minimum_required(VERSION 3.22.1)

# React Native loads libappmodules.so by this name.
project(appmodules)

option(LARAS_AAP "Add the AAP entry point. The plugin flavor sets it." OFF)

# This uses React Native's own OnLoad.cpp for as long as this directory has no .cpp file.
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

# In the same library as the panel's TurboModule, so that both see one processor registry.
if(LARAS_AAP)
  find_package(androidaudioplugin REQUIRED CONFIG)
  target_sources(appmodules PRIVATE ../../plugin/cpp/AapPlugin.cpp)
  target_link_libraries(appmodules androidaudioplugin::androidaudioplugin)
endif()
