#pragma once

#include <array>
#include <atomic>
#include <chrono>
#include <cstdint>
#include <thread>
#include <vector>

#include "RandomInput.h"
#include "RandomPlayer.h"
#include "host/Instrument.h"

namespace toliman {

/// The control threads of the stress test: the interface, MIDI hardware and the host.
class StressThreads {
 public:
  /// The hardware sends up to `maxMessageCount` messages per `startRound`.
  StressThreads(Instrument& instrument, int seed, int maxMessageCount)
      : instrument_(instrument), maxMessageCount_(maxMessageCount) {
    threads_.emplace_back(&StressThreads::runInterface, this, RandomInput(seed + 1000));
    threads_.emplace_back(&StressThreads::runMidiHardware, this, RandomInput(seed + 2000));
    threads_.emplace_back(&StressThreads::runHost, this, RandomInput(seed + 3000));
  }

  /// Waits until each thread has begun the previous round, so that none is starved on a busy
  /// machine. Relaxed ordering keeps this from hiding a data race from the thread sanitizer.
  void startRound() {
    const int roundCount = roundCount_.fetch_add(1, std::memory_order_relaxed);
    while (begunRoundCount_.load(std::memory_order_relaxed) < roundCount * std::ssize(threads_)) {
      sleepBriefly();
    }
  }

  /// Returns once every thread has released its notes and ended.
  void joinThreads() {
    isStopping_.store(true);
    for (std::thread& thread : threads_) thread.join();
  }

 private:
  static void sleepBriefly() { std::this_thread::sleep_for(std::chrono::microseconds(20)); }

  void runRounds(auto runRound) {
    for (int roundIndex = 0; !isStopping_.load();) {
      if (roundIndex == roundCount_.load(std::memory_order_relaxed)) {
        sleepBriefly();
        continue;
      }
      ++roundIndex;
      begunRoundCount_.fetch_add(1, std::memory_order_relaxed);
      runRound();
    }
  }

  void editParameter(RandomInput& random, ChangeOrigin origin) {
    const int address = random.generateInteger(kParameterCount);
    instrument_.setParameter(address, random.generateValue(address), origin);
  }

  void runInterface(RandomInput random) {
    RandomPlayer player(random, [this](MidiMessage message) {
      if (message.isNoteOn()) return instrument_.noteOn(message.data1, message.data2);
      if (message.isNoteOff()) return instrument_.noteOff(message.data1);
      instrument_.sendMidiMessage(message);
    });
    runRounds([&] {
      player.sendNextMessage();
      editParameter(random, ChangeOrigin::kInterface);
      instrument_.takeMeterLevels();
      switch (random.generateInteger(100)) {
        case 0:
          return instrument_.loadPatch(random.generatePatch(), ChangeOrigin::kInterface);
        case 1:
          return instrument_.setHold(random.generateInteger(2) == 0);
        case 2:
          return instrument_.setTempo(20.0 + random.generateInteger(280));
        case 3:
          return instrument_.setPatchMetadata(instrument_.getPatch().metadata);
        case 4:
          return instrument_.allSoundOff();
        default:
          instrument_.pollNotifications();
      }
    });
    player.releaseAll();
    instrument_.setHold(false);
  }

  void runMidiHardware(RandomInput random) {
    static constexpr MidiSourceId kSourceId = 0;
    RandomPlayer player(random, [this](MidiMessage message) {
      const int word = 0x20000000 | message.status << 16 | message.data1 << 8 | message.data2;
      instrument_.receiveMidiWords(kSourceId, std::array{static_cast<std::uint32_t>(word)});
    });
    runRounds([&] {
      for (int count = random.generateInteger(maxMessageCount_); count > 0; --count) {
        player.sendNextMessage();
      }
      switch (random.generateInteger(400)) {
        case 0:
          return instrument_.setMidiChannel(random.generateInteger(2));
        case 1:
          return instrument_.setDisabledMidiSources(std::array{random.generateInteger(4)});
        case 2:
          return instrument_.disconnectMidiSource(kSourceId);
      }
    });
    player.releaseAll();
  }

  void runHost(RandomInput random) {
    runRounds([&] {
      editParameter(random, ChangeOrigin::kHost);
      if (random.generateInteger(200) == 0) instrument_.restoreState(instrument_.saveState());
    });
  }

  Instrument& instrument_;
  int maxMessageCount_;
  std::atomic<int> roundCount_ = 0;
  /// Summed over the threads.
  std::atomic<int> begunRoundCount_ = 0;
  std::atomic<bool> isStopping_ = false;
  std::vector<std::thread> threads_;
};

}  // namespace toliman
