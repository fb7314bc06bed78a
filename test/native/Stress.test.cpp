#include <gtest/gtest.h>

#include <algorithm>
#include <array>
#include <cmath>
#include <span>

#include "AllocationCounter.h"
#include "RandomInput.h"
#include "RandomPlayer.h"
#include "StressThreads.h"
#include "host/Instrument.h"

namespace toliman {
namespace {

constexpr std::array kSampleRatesHz{22050.0, 44100.0, 48000.0, 192000.0};

/// The parameter is the seed. The test's own thread is the audio thread.
class Stress : public testing::TestWithParam<int> {
 protected:
  void SetUp() override {
    AllocationCounter::installHooks();
    instrument_.loadPatch(random_.generatePatch(), ChangeOrigin::kHost);
    instrument_.allocateRenderResources(sampleRateHz_);
  }

  void playConcurrently(int bufferCount, int maxMessagesPerBuffer) {
    RandomPlayer hostPlayer(random_, [this](MidiMessage message) {
      frameOffset_ += random_.generateInteger(40);
      instrument_.scheduleMidiMessage(frameOffset_, message);
    });
    StressThreads threads(instrument_, GetParam(), maxMessagesPerBuffer);

    const AllocationCounter allocations;
    for (int bufferIndex = 0; bufferIndex < bufferCount; ++bufferIndex) {
      threads.startRound();
      for (int count = random_.generateInteger(maxMessagesPerBuffer); count > 0; --count) {
        hostPlayer.sendNextMessage();
      }
      scheduleAutomation();
      renderBuffer(1 + random_.generateInteger(bufferIndex % 50 == 0 ? kMaxFrameCount : 256));
    }
    allocationCount_ = allocations.getCount();

    // Rendering pauses, so that under heavy input the final releases meet a full queue.
    for (int roundIndex = 0; roundIndex < 4; ++roundIndex) threads.startRound();
    hostPlayer.releaseAll();
    threads.joinThreads();
  }

  /// Shortens the releases and plays them out, without any call that would end a stuck note.
  int countStuckVoices() {
    for (const OscillatorAddresses& oscillator : kOscillatorAddresses) {
      instrument_.setParameter(oscillator.releaseMs, 0.0, ChangeOrigin::kInterface);
    }
    constexpr double kTimeoutSeconds = 21.0;
    int voiceCount = kVoiceCount;
    for (int frame = 0; voiceCount > 0 && frame < kTimeoutSeconds * sampleRateHz_;
         frame += kMaxFrameCount) {
      renderBuffer(kMaxFrameCount);
      voiceCount = instrument_.takeMeterLevels().activeVoiceCount;
    }
    return voiceCount;
  }

  /// Active notes are reported only when they change, so this adds one.
  bool hasStuckKey() {
    instrument_.pollNotifications();
    instrument_.noteOn(0, 1);
    renderBuffer(1);
    return instrument_.pollNotifications().activeNotes != std::vector{0};
  }

  void expectRealTimeGuarantees() {
    EXPECT_EQ(countStuckVoices(), 0);
    EXPECT_FALSE(hasStuckKey());
    EXPECT_EQ(invalidBufferCount_, 0);
    EXPECT_EQ(allocationCount_, 0);
  }

 private:
  static constexpr int kMaxFrameCount = 4096;

  void scheduleAutomation() {
    const int frameOffset = random_.generateInteger(400) - 50;
    const int address = random_.generateInteger(kParameterCount);
    const std::uint32_t rampFrameCount = random_.generateWord() % 3 * 500;
    instrument_.scheduleParameter(frameOffset, address, random_.generateValue(address),
                                  rampFrameCount);
  }

  void renderBuffer(int frameCount) {
    if (random_.generateInteger(20) == 0) {
      timing_ = {300.0 * random_.generateFraction(), 1000.0 * random_.generateFraction() - 8.0,
                 random_.generateInteger(2) == 0};
    }
    const auto samples = std::span(samples_).first(2 * static_cast<std::size_t>(frameCount));
    instrument_.render(samples.first(samples.size() / 2), samples.last(samples.size() / 2),
                       timing_);
    frameOffset_ = 0;

    const auto isInRange = [](float sample) { return std::abs(sample) <= 1.0f; };
    if (!std::all_of(samples.begin(), samples.end(), isInRange)) ++invalidBufferCount_;
  }

  RandomInput random_{GetParam()};
  double sampleRateHz_ =
      kSampleRatesHz[static_cast<std::size_t>(GetParam()) % kSampleRatesHz.size()];
  Instrument instrument_;
  HostTiming timing_;
  std::array<float, 2 * kMaxFrameCount> samples_{};
  int frameOffset_ = 0;
  int invalidBufferCount_ = 0;
  int allocationCount_ = 0;
};

TEST_P(Stress, ConcurrentInputKeepsTheRealTimeGuarantees) {
  playConcurrently(1000, 4);

  expectRealTimeGuarantees();
}

TEST_P(Stress, OverflowingInputKeepsTheRealTimeGuarantees) {
  playConcurrently(10, 4 * CommandQueue::kCapacity);

  expectRealTimeGuarantees();
}

INSTANTIATE_TEST_SUITE_P(Seeds, Stress, testing::Range(0, 8));

TEST(AllocationCounter, DetectsAnAllocatingCall) {
  if (!AllocationCounter::installHooks()) GTEST_SKIP() << "Counting allocations needs a sanitizer.";
  const Instrument instrument;

  const AllocationCounter allocations;
  instrument.saveState();

  EXPECT_GT(allocations.getCount(), 0);
}

}  // namespace
}  // namespace toliman
