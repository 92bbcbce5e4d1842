# Stands in for an Android app's build on a desktop machine: it defines React Native's targets as
# headers only, and then adds the module the way autolinking does.
cmake_minimum_required(VERSION 3.19)
project(pushtalk_opus_check LANGUAGES C CXX)

set(common "${REACT_NATIVE_DIR}/ReactCommon")
include("${common}/cmake-utils/react-native-flags.cmake")
set(CMAKE_VERBOSE_MAKEFILE off)
set_property(GLOBAL PROPERTY RULE_MESSAGES off)

add_library(jsi INTERFACE)
target_include_directories(jsi SYSTEM INTERFACE "${common}/jsi")

add_library(reactnative INTERFACE)
target_include_directories(reactnative SYSTEM INTERFACE
  "${common}" "${common}/callinvoker" "${common}/react/nativemodule/core" "${THIRD_PARTY_DIR}/include")

add_library(react_codegen_PushTalkOpusSpec INTERFACE)
target_include_directories(react_codegen_PushTalkOpusSpec SYSTEM INTERFACE
  "${CODEGEN_DIR}/jni" "${CODEGEN_DIR}/jni/react/renderer/components/PushTalkOpusSpec")

add_library(common_flags INTERFACE)
target_compile_definitions(common_flags INTERFACE
  FOLLY_NO_CONFIG=1 FOLLY_HAVE_CLOCK_GETTIME=1 FOLLY_CFG_NO_COROUTINES=1 FOLLY_MOBILE=1 GLOG_USE_GLOG_EXPORT)

add_subdirectory(../android module)
target_link_libraries(pushtalk_opus common_flags)

add_library(codec_probe MODULE codec_probe.cpp)
set_target_properties(codec_probe PROPERTIES PREFIX "" SUFFIX ".so")
target_compile_reactnative_options(codec_probe PRIVATE)
target_link_libraries(codec_probe pushtalk_opus)
