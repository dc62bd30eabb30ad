# Builds the portable C++ for this machine: every native/*/tests directory, or the benchmark.
cmake_minimum_required(VERSION 3.22)
project(laras_native LANGUAGES CXX)

set(LARAS_SANITIZERS "" CACHE STRING "The value of -fsanitize, such as address,undefined")
option(LARAS_BENCHMARK "Build the benchmark instead of the tests" OFF)

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_CXX_STANDARD_REQUIRED ON)
add_compile_options(-Wall -Wextra -Werror)
if(LARAS_SANITIZERS)
  add_compile_options(-O1 -g1 -fsanitize=${LARAS_SANITIZERS} -fno-sanitize-recover=all)
  add_link_options(-fsanitize=${LARAS_SANITIZERS})
endif()

add_subdirectory(core)

if(LARAS_BENCHMARK)
  add_subdirectory(bench)
  return()
endif()

find_package(GTest REQUIRED)
enable_testing()
add_subdirectory(core/tests/support)

# laras_add_test(<name> <source>...) adds a GoogleTest executable with the core and test helpers.
function(laras_add_test name)
  add_executable(${name} ${ARGN})
  target_link_libraries(${name} PRIVATE laras_test_support GTest::gtest_main)
  add_test(NAME ${name} COMMAND ${name} --gtest_brief=1)
endfunction()

file(GLOB test_lists CONFIGURE_DEPENDS */tests/CMakeLists.txt)
foreach(test_list ${test_lists})
  cmake_path(GET test_list PARENT_PATH test_directory)
  add_subdirectory(${test_directory})
endforeach()
