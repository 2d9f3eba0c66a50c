# Builds react-native-audio-api's own C++ engine as a Node addon, with no phone SDK.
# buildAddon.ts passes LIBRARY_DIR, REACT_NATIVE_DIR and NODE_HEADERS_DIR.
cmake_minimum_required(VERSION 3.20)
project(audio_rig C CXX)
set(CMAKE_CXX_STANDARD 20)
set(CMAKE_POSITION_INDEPENDENT_CODE ON)

set(COMMON ${REACT_NATIVE_DIR}/ReactCommon)
file(GLOB_RECURSE LIBRARY_SOURCES ${LIBRARY_DIR}/common/cpp/audioapi/*.cpp ${LIBRARY_DIR}/common/cpp/audioapi/*.c)
# The app's build leaves these codecs out too. The recorder needs a phone's microphone.
list(FILTER LIBRARY_SOURCES EXCLUDE REGEX "FFmpegDecoding|miniaudio_lib(opus|vorbis)|AudioRecorderHostObject")

# The library's Android driver is the real one too, on the stand-in for Oboe in stubs/.
set(DRIVER_DIR ${LIBRARY_DIR}/android/src/main/cpp)
list(APPEND LIBRARY_SOURCES ${DRIVER_DIR}/audioapi/android/core/AudioPlayer.cpp)
set_source_files_properties(${LIBRARY_DIR}/common/cpp/audioapi/core/AudioContext.cpp PROPERTIES COMPILE_DEFINITIONS ANDROID)

add_library(library OBJECT ${LIBRARY_SOURCES} ${COMMON}/jsi/jsi/jsi.cpp)
target_include_directories(library PUBLIC stubs ${DRIVER_DIR} ${LIBRARY_DIR}/common/cpp ${COMMON} ${COMMON}/jsi ${COMMON}/callinvoker)
target_compile_definitions(library PUBLIC
  NDEBUG
  RN_AUDIO_API_ENABLE_WORKLETS=0
  RN_AUDIO_API_FFMPEG_DISABLED=1
  RN_AUDIO_API_STATIC_EXTERNAL_LIBS_DISABLED=1
  MA_NO_DEVICE_IO
  MA_NO_LIBOPUS=1
  MA_NO_LIBVORBIS=1)
if(CMAKE_SYSTEM_PROCESSOR STREQUAL "x86_64")
  target_compile_definitions(library PUBLIC HAVE_X86_SSE2=1)
endif()
target_compile_options(library PUBLIC -O1 -w)
target_precompile_headers(library PUBLIC "$<$<COMPILE_LANGUAGE:CXX>:${CMAKE_SOURCE_DIR}/standardHeaders.h>")

add_library(rig MODULE addon.cpp NodeFunctions.cpp NodeObjects.cpp NodeValues.cpp)
target_include_directories(rig PRIVATE ${NODE_HEADERS_DIR})
target_link_libraries(rig library pthread)
set_target_properties(rig PROPERTIES PREFIX "" SUFFIX ".node")
