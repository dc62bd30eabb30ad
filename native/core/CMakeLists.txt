# The portable audio core. The Android build and native/CMakeLists.txt both add this directory.
file(GLOB core_sources CONFIGURE_DEPENDS *.cpp io/*.cpp)
add_library(laras_core STATIC ${core_sources})
target_include_directories(laras_core PUBLIC ${CMAKE_CURRENT_SOURCE_DIR})
target_compile_features(laras_core PUBLIC cxx_std_20)
set_target_properties(laras_core PROPERTIES POSITION_INDEPENDENT_CODE ON)
