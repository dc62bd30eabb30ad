add_subdirectory(.. module)

file(GLOB module_tests CONFIGURE_DEPENDS *Test.cpp)
laras_add_test(module_tests ${module_tests})
target_link_libraries(module_tests PRIVATE laras_module)
