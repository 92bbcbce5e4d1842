#include "VoiceCodec.h"

#include <opus.h>

#include <cstring>
#include <stdexcept>
#include <string>

namespace pushtalk {

namespace {

int checked(int result) {
  if (result < 0) throw std::runtime_error(std::string("libopus: ") + opus_strerror(result));
  return result;
}

} // namespace

VoiceEncoder::VoiceEncoder() : state_(nullptr, opus_encoder_destroy) {
  int result = OPUS_OK;
  state_.reset(opus_encoder_create(kSampleRateHz, 1, OPUS_APPLICATION_VOIP, &result));
  checked(result);
  // src/open.ts makes the same settings for the WebAssembly codec.
  checked(opus_encoder_ctl(state_.get(), OPUS_SET_SIGNAL(OPUS_SIGNAL_VOICE)));
  checked(opus_encoder_ctl(state_.get(), OPUS_SET_VBR(1)));
  checked(opus_encoder_ctl(state_.get(), OPUS_SET_VBR_CONSTRAINT(1)));
  checked(opus_encoder_ctl(state_.get(), OPUS_SET_COMPLEXITY(10)));
  checked(opus_encoder_ctl(state_.get(), OPUS_SET_BITRATE(24000)));
}

void VoiceEncoder::reset(int bitrateBps) {
  checked(opus_encoder_ctl(state_.get(), OPUS_RESET_STATE));
  checked(opus_encoder_ctl(state_.get(), OPUS_SET_BITRATE(bitrateBps)));
}

Bytes VoiceEncoder::encode(std::span<const uint8_t> samples) {
  float pcm[kFrameSamples];
  if (samples.size() != sizeof pcm) throw std::invalid_argument("A frame must hold 20 ms of samples");
  std::memcpy(pcm, samples.data(), sizeof pcm);
  Bytes frame(kMaxFrameBytes);
  frame.resize(checked(opus_encode_float(state_.get(), pcm, kFrameSamples, frame.data(), kMaxFrameBytes)));
  return frame;
}

VoiceDecoder::VoiceDecoder() : state_(nullptr, opus_decoder_destroy) {
  int result = OPUS_OK;
  state_.reset(opus_decoder_create(kSampleRateHz, 1, &result));
  checked(result);
}

void VoiceDecoder::reset() {
  checked(opus_decoder_ctl(state_.get(), OPUS_RESET_STATE));
}

Bytes VoiceDecoder::decode(std::span<const uint8_t> frame) {
  // libopus would take an empty frame for a lost one.
  if (frame.empty()) throw std::invalid_argument("The Opus frame is empty");
  return nextSamples(frame.data(), static_cast<int>(frame.size()));
}

Bytes VoiceDecoder::conceal() {
  return nextSamples(nullptr, 0);
}

Bytes VoiceDecoder::nextSamples(const uint8_t* frame, int frameBytes) {
  float pcm[kFrameSamples];
  // libopus itself refuses a longer frame, which would not fit.
  const int count = checked(opus_decode_float(state_.get(), frame, frameBytes, pcm, kFrameSamples, 0));
  if (count != kFrameSamples) throw std::invalid_argument("The Opus frame is not 20 ms long");
  Bytes samples(sizeof pcm);
  std::memcpy(samples.data(), pcm, sizeof pcm);
  return samples;
}

} // namespace pushtalk
