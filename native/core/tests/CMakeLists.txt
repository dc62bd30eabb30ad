file(GLOB core_tests CONFIGURE_DEPENDS *Test.cpp)
laras_add_test(core_tests ${core_tests})
target_precompile_headers(core_tests PRIVATE <gtest/gtest.h>)
