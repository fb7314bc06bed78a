#include <gtest/gtest.h>

#include "FuzzProperties.h"
#include "RandomInput.h"
#include "host/HostState.h"

namespace toliman {
namespace {

constexpr int kSeedCount = 2000;

std::vector<std::uint8_t> generateBytes(int seed) {
  RandomInput random(seed);
  std::vector<std::uint8_t> bytes(random.generateByte());
  for (std::uint8_t& byte : bytes) byte = random.generateByte();
  return bytes;
}

/// Valid state with some bytes overwritten and, for every fourth seed, its end removed.
std::vector<std::uint8_t> generateMutatedState(int seed) {
  RandomInput random(seed);
  std::vector<std::uint8_t> state = serializeHostState(random.generatePatch());
  for (int count = random.generateInteger(64); count > 0; --count) {
    const std::size_t index = random.generateWord() % state.size();
    state[index] = random.generateByte();
  }
  if (seed % 4 == 0) state.resize(random.generateWord() % state.size());
  return state;
}

TEST(Fuzz, ByteDecoderHandlesRandomInput) {
  for (int seed = 0; seed < kSeedCount; ++seed) {
    ASSERT_TRUE(checkByteDecoder(generateBytes(seed))) << "seed " << seed;
  }
}

TEST(Fuzz, PacketDecoderHandlesRandomInput) {
  for (int seed = 0; seed < kSeedCount; ++seed) {
    ASSERT_TRUE(checkPacketDecoder(generateBytes(seed))) << "seed " << seed;
  }
}

TEST(Fuzz, StateReaderHandlesMutatedState) {
  for (int seed = 0; seed < kSeedCount; ++seed) {
    ASSERT_TRUE(checkStateReader(generateMutatedState(seed))) << "seed " << seed;
  }
}

}  // namespace
}  // namespace toliman
