# The portable plug-in processor. Add native/core first.
file(GLOB plugin_sources CONFIGURE_DEPENDS *.cpp)
add_library(laras_processor STATIC ${plugin_sources})
target_include_directories(laras_processor PUBLIC ${CMAKE_CURRENT_SOURCE_DIR})
target_link_libraries(laras_processor PUBLIC laras_core)
set_target_properties(laras_processor PROPERTIES POSITION_INDEPENDENT_CODE ON)
