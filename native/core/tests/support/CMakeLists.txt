# Helpers for every GoogleTest suite. laras_add_test links them.
file(GLOB support_sources CONFIGURE_DEPENDS *.cpp)
add_library(laras_test_support STATIC ${support_sources})
target_include_directories(laras_test_support PUBLIC ${CMAKE_CURRENT_SOURCE_DIR})
target_link_libraries(laras_test_support PUBLIC laras_core)
