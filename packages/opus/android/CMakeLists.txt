# Autolinking adds this directory to the app's build, which defines the React Native targets.
cmake_minimum_required(VERSION 3.19)
project(pushtalk_opus LANGUAGES C CXX)

# libopus's C source comes from the audify package. PushTalkOpus.podspec builds the same files with the same flags.
execute_process(
  COMMAND node --print "path.dirname(require.resolve('audify/package.json'))"
  WORKING_DIRECTORY "${CMAKE_CURRENT_SOURCE_DIR}"
  OUTPUT_VARIABLE audify_dir
  OUTPUT_STRIP_TRAILING_WHITESPACE
  COMMAND_ERROR_IS_FATAL ANY)
file(TO_CMAKE_PATH "${audify_dir}/vendor/opus" opus_dir)
file(GLOB opus_sources "${opus_dir}/src/*.c" "${opus_dir}/celt/*.c" "${opus_dir}/silk/*.c" "${opus_dir}/silk/float/*.c")
list(FILTER opus_sources EXCLUDE REGEX "_(demo|compare)\\.c$")

add_library(pushtalk_libopus STATIC ${opus_sources})
target_include_directories(pushtalk_libopus
  PUBLIC "${opus_dir}/include"
  PRIVATE "${opus_dir}/celt" "${opus_dir}/silk" "${opus_dir}/silk/float")
target_compile_definitions(pushtalk_libopus PRIVATE OPUS_BUILD VAR_ARRAYS HAVE_LRINT HAVE_LRINTF ENABLE_HARDENING)
# Optimised in debug builds too, since it runs on the JavaScript thread.
target_compile_options(pushtalk_libopus PRIVATE -O2)

add_library(pushtalk_opus STATIC ../cpp/OpusModule.cpp ../cpp/VoiceCodec.cpp)
target_include_directories(pushtalk_opus PUBLIC ../cpp)
target_compile_reactnative_options(pushtalk_opus PRIVATE)
# No PUBLIC or PRIVATE here: React Native adds to this target without them, and CMake refuses a mix.
target_link_libraries(pushtalk_opus pushtalk_libopus jsi reactnative react_codegen_PushTalkOpusSpec)

set_target_properties(pushtalk_libopus pushtalk_opus PROPERTIES POSITION_INDEPENDENT_CODE ON)
