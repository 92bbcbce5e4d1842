#include "OpusModule.h"

namespace facebook::react {

namespace {

std::span<const uint8_t> bytesOf(jsi::Runtime& runtime, const jsi::ArrayBuffer& buffer) {
  return {buffer.data(runtime), buffer.size(runtime)};
}

jsi::ArrayBuffer toArrayBuffer(jsi::Runtime& runtime, pushtalk::Bytes bytes) {
  return {runtime, AsyncArrayBuffer::wrap(std::move(bytes)).getMutableBuffer()};
}

} // namespace

OpusModule::OpusModule(std::shared_ptr<CallInvoker> jsInvoker) : NativePushTalkOpusCxxSpec(std::move(jsInvoker)) {}

int OpusModule::createEncoder(jsi::Runtime&) {
  encoders_.emplace_back();
  return static_cast<int>(encoders_.size()) - 1;
}

void OpusModule::resetEncoder(jsi::Runtime&, int id, int bitrateBps) {
  encoders_.at(id).reset(bitrateBps);
}

jsi::ArrayBuffer OpusModule::encode(jsi::Runtime& runtime, int id, jsi::ArrayBuffer samples) {
  return toArrayBuffer(runtime, encoders_.at(id).encode(bytesOf(runtime, samples)));
}

int OpusModule::createDecoder(jsi::Runtime&) {
  decoders_.emplace_back();
  return static_cast<int>(decoders_.size()) - 1;
}

void OpusModule::resetDecoder(jsi::Runtime&, int id) {
  decoders_.at(id).reset();
}

jsi::ArrayBuffer OpusModule::decode(jsi::Runtime& runtime, int id, jsi::ArrayBuffer frame) {
  return toArrayBuffer(runtime, decoders_.at(id).decode(bytesOf(runtime, frame)));
}

jsi::ArrayBuffer OpusModule::conceal(jsi::Runtime& runtime, int id) {
  return toArrayBuffer(runtime, decoders_.at(id).conceal());
}

} // namespace facebook::react
