# The portable part of the AUv3 and AAP wrappers. It needs ../module and ../plugin.
find_package(ZLIB REQUIRED)

file(GLOB wrapper_sources CONFIGURE_DEPENDS *.cpp)
add_library(laras_wrapper STATIC ${wrapper_sources})
target_link_libraries(laras_wrapper PUBLIC laras_module laras_processor PRIVATE ZLIB::ZLIB)
set_target_properties(laras_wrapper PROPERTIES POSITION_INDEPENDENT_CODE ON)
