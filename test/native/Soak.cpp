// Renders hours of audio, so it runs only on request: `npm run test:native -- soak`.
#include <gtest/gtest.h>
#include <unistd.h>

#include <algorithm>
#include <cmath>
#include <fstream>
#include <iostream>
#include <vector>

#include "RandomInput.h"
#include "RandomPlayer.h"
#include "host/Instrument.testing.h"

namespace toliman {
namespace {

constexpr int kHourSeconds = 3600;
constexpr int kBuffersPerSecond = 375;
constexpr std::size_t kBufferFrameCount = 128;

/// Linux only. `getrusage` would report the parent process's peak, which hides small growth.
long getResidentKilobytes() {
  long totalPageCount = 0;
  long residentPageCount = 0;
  EXPECT_TRUE(std::ifstream("/proc/self/statm") >> totalPageCount >> residentPageCount);
  return residentPageCount * sysconf(_SC_PAGESIZE) / 1024;
}

/// The interpolated frame positions at which `samples` rises through 0.
std::vector<double> findRisingCrossings(const std::vector<float>& samples) {
  std::vector<double> crossings;
  for (std::size_t frame = 1; frame < samples.size(); ++frame) {
    const double previous = samples[frame - 1];
    const double current = samples[frame];
    if (previous < 0.0 && current >= 0.0) {
      crossings.push_back(static_cast<double>(frame) - current / (current - previous));
    }
  }
  return crossings;
}

class Soak : public InstrumentFixture {
 protected:
  /// About 90 MIDI messages and 20 edits a second, and a random patch every 10 seconds.
  void playDensely(int durationSeconds) {
    RandomPlayer player(random_,
                        [this](MidiMessage message) { instrument.sendMidiMessage(message); });
    for (int index = 0; index < durationSeconds * kBuffersPerSecond; ++index) {
      if (index % (10 * kBuffersPerSecond) == 0) {
        instrument.loadPatch(random_.generatePatch(), ChangeOrigin::kHost);
      }
      if (index % 4 == 0) player.sendNextMessage();
      if (index % 18 == 0) {
        const int address = random_.generateInteger(kParameterCount);
        instrument.scheduleParameter(0, address, random_.generateValue(address), 1000);
        instrument.pollNotifications();
      }
      for (const float sample : renderFrames(kBufferFrameCount)) {
        ASSERT_LE(std::abs(sample), 1.0f) << "buffer " << index;
      }
    }
    player.releaseAll();
  }

  void renderSeconds(int durationSeconds) {
    for (int index = 0; index < durationSeconds * kBuffersPerSecond; ++index) {
      renderFrames(kBufferFrameCount);
    }
  }

  double measureCentsFrom440Hz() {
    const std::vector<double> crossings = findRisingCrossings(renderFrames(480000));
    const double frequencyHz = kSampleRateHz * static_cast<double>(crossings.size() - 1) /
                               (crossings.back() - crossings.at(0));
    return 1200.0 * std::log2(frequencyHz / 440.0);
  }

  /// The first frame of the next second at which sound follows silence.
  std::ptrdiff_t findOnsetFrame() {
    const std::vector<float> samples = renderFrames(48000);
    const auto silence = std::search_n(samples.begin(), samples.end(), 100, 0.0f);
    const auto onset =
        std::find_if(silence, samples.end(), [](float sample) { return sample != 0; });
    EXPECT_NE(onset, samples.end());
    return onset - samples.begin();
  }

 private:
  RandomInput random_{1};
};

TEST_F(Soak, AnHourOfDensePlayingLeavesMemoryAndTuningUnchanged) {
  playDensely(60);
  const long initialKilobytes = getResidentKilobytes();
  playDensely(kHourSeconds);
  const long growthKilobytes = getResidentKilobytes() - initialKilobytes;

  instrument.loadPatch({}, ChangeOrigin::kInterface);
  instrument.sendMidiMessage({0xB0, kResetControllersController, 0});
  instrument.sendMidiMessage({0xB0, kVolumeController, 127});
  instrument.noteOn(69, 100);
  renderSeconds(1);
  const double errorCents = measureCentsFrom440Hz();

  std::cout << "Resident kilobytes: " << initialKilobytes << " + " << growthKilobytes
            << "\nPitch error after dense playing: " << errorCents << " cents\n";
  EXPECT_LE(growthKilobytes, 64);
  EXPECT_NEAR(errorCents, 0.0, 0.001);
}

TEST_F(Soak, NoteHeldForAnHourKeepsItsPitch) {
  instrument.noteOn(69, 100);
  renderSeconds(kHourSeconds);
  const double errorCents = measureCentsFrom440Hz();

  std::cout << "Pitch error of the held note: " << errorCents << " cents\n";
  EXPECT_NEAR(errorCents, 0.0, 0.001);
}

TEST_F(Soak, SynchronizedLfoStaysOnTheBeatForAnHour) {
  // A square LFO gates the note once a beat. At 133 BPM an hour holds a whole number of beats.
  const std::vector<ParameterChange> changes{
      {kLfoAddresses[0].shape, static_cast<int>(LfoShape::kSquare)},
      {kLfoAddresses[0].sync, 1},
      {kRouteAddresses[0].enabled, 1},
      {kRouteAddresses[0].destination, static_cast<int>(ModDestination::kOsc1Level)},
      {kRouteAddresses[0].amount, 1}};
  for (const auto [address, value] : changes) {
    instrument.setParameter(address, value, ChangeOrigin::kInterface);
  }
  instrument.setTempo(133.0);
  instrument.noteOn(69, 100);

  const std::ptrdiff_t initialOnsetFrame = findOnsetFrame();
  renderSeconds(kHourSeconds - 1);
  const std::ptrdiff_t driftFrames = findOnsetFrame() - initialOnsetFrame;

  std::cout << "LFO drift: " << driftFrames << " frames\n";
  EXPECT_LE(std::abs(driftFrames), 48);
}

}  // namespace
}  // namespace toliman
