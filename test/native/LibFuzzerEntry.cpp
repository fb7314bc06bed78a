// Coverage-guided fuzzing: `npm run test:native -- fuzz`.
#include <cstddef>
#include <cstdlib>

#include "FuzzProperties.h"

extern "C" int LLVMFuzzerTestOneInput(const std::uint8_t* bytes, std::size_t byteCount) {
  const std::span input(bytes, byteCount);
  if (!toliman::checkByteDecoder(input)) std::abort();
  if (!toliman::checkPacketDecoder(input)) std::abort();
  if (!toliman::checkStateReader(input)) std::abort();
  return 0;
}
