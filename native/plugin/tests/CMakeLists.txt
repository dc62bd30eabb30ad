add_subdirectory(.. processor)

file(GLOB plugin_tests CONFIGURE_DEPENDS *Test.cpp)
laras_add_test(plugin_tests ${plugin_tests})
target_link_libraries(plugin_tests PRIVATE laras_processor)
