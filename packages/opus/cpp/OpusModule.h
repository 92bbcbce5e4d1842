#pragma once

// CocoaPods puts the generated header under its pod's name.
#if __has_include(<ReactCodegen/PushTalkOpusSpecJSI.h>)
#include <ReactCodegen/PushTalkOpusSpecJSI.h>
#else
#include <PushTalkOpusSpecJSI.h>
#endif

#include "VoiceCodec.h"

// Android's autolinking expects the class in this namespace, under the name of its header.
namespace facebook::react {

// Implements src/NativePushTalkOpus.ts. Every call runs on the JavaScript thread, and JSI turns a
// thrown std::exception into a JavaScript error. An id is an index: codecs live as long as the module.
class OpusModule : public NativePushTalkOpusCxxSpec<OpusModule> {
 public:
  explicit OpusModule(std::shared_ptr<CallInvoker> jsInvoker);

  int createEncoder(jsi::Runtime& runtime);
  void resetEncoder(jsi::Runtime& runtime, int id, int bitrateBps);
  jsi::ArrayBuffer encode(jsi::Runtime& runtime, int id, jsi::ArrayBuffer samples);

  int createDecoder(jsi::Runtime& runtime);
  void resetDecoder(jsi::Runtime& runtime, int id);
  jsi::ArrayBuffer decode(jsi::Runtime& runtime, int id, jsi::ArrayBuffer frame);
  jsi::ArrayBuffer conceal(jsi::Runtime& runtime, int id);

 private:
  std::vector<pushtalk::VoiceEncoder> encoders_;
  std::vector<pushtalk::VoiceDecoder> decoders_;
};

} // namespace facebook::react
