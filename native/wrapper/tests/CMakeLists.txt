add_subdirectory(.. wrapper)

file(GLOB wrapper_tests CONFIGURE_DEPENDS *Test.cpp)
laras_add_test(wrapper_tests ${wrapper_tests})
target_link_libraries(wrapper_tests PRIVATE laras_wrapper)
