#pragma once

#include <cstdint>
#include <memory>
#include <span>
#include <vector>

struct OpusEncoder;
struct OpusDecoder;

// libopus with our settings, free of React Native. Samples travel as the bytes of 32-bit floats,
// as they lie in an ArrayBuffer. Every failure is thrown as a std::exception.
namespace pushtalk {

// src/codec.ts holds the same figures for the WebAssembly codec.
constexpr int kSampleRateHz = 48000;
constexpr int kFrameSamples = 960;
constexpr int kMaxFrameBytes = 400;

using Bytes = std::vector<uint8_t>;

class VoiceEncoder {
 public:
  VoiceEncoder();
  void reset(int bitrateBps);
  Bytes encode(std::span<const uint8_t> samples);

 private:
  std::unique_ptr<OpusEncoder, void (*)(OpusEncoder*)> state_;
};

class VoiceDecoder {
 public:
  VoiceDecoder();
  void reset();
  Bytes decode(std::span<const uint8_t> frame);
  Bytes conceal();

 private:
  Bytes nextSamples(const uint8_t* frame, int frameBytes);

  std::unique_ptr<OpusDecoder, void (*)(OpusDecoder*)> state_;
};

} // namespace pushtalk
