# The portable part of the phone's audio service. Add ../core first.
find_package(Threads REQUIRED)

file(GLOB module_sources CONFIGURE_DEPENDS *.cpp)
add_library(laras_module STATIC ${module_sources})
target_link_libraries(laras_module PUBLIC laras_core Threads::Threads)
set_target_properties(laras_module PROPERTIES POSITION_INDEPENDENT_CODE ON)
