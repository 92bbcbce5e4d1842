// The module's codec behind C functions, for probe.ts. Each returns -1 where the codec throws.
#include <algorithm>

#include "VoiceCodec.h"

using namespace pushtalk;

namespace {

std::vector<VoiceEncoder> encoders;
std::vector<VoiceDecoder> decoders;

int attempt(auto action) {
  try {
    return static_cast<int>(action());
  } catch (const std::exception&) {
    return -1;
  }
}

size_t copyOut(const Bytes& bytes, uint8_t* output) {
  std::ranges::copy(bytes, output);
  return bytes.size();
}

} // namespace

extern "C" {

int createEncoder() {
  return attempt([] { encoders.emplace_back(); return encoders.size() - 1; });
}

int resetEncoder(int id, int bitrateBps) {
  return attempt([=] { encoders.at(id).reset(bitrateBps); return 0; });
}

int encode(int id, const uint8_t* input, unsigned size, uint8_t* output) {
  return attempt([=] { return copyOut(encoders.at(id).encode({input, size}), output); });
}

int createDecoder() {
  return attempt([] { decoders.emplace_back(); return decoders.size() - 1; });
}

int resetDecoder(int id) {
  return attempt([=] { decoders.at(id).reset(); return 0; });
}

int decode(int id, const uint8_t* input, unsigned size, uint8_t* output) {
  return attempt([=] { return copyOut(decoders.at(id).decode({input, size}), output); });
}

int conceal(int id, uint8_t* output) {
  return attempt([=] { return copyOut(decoders.at(id).conceal(), output); });
}
}
