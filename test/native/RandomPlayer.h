#pragma once

#include <array>
#include <cstddef>
#include <functional>
#include <optional>
#include <utility>

#include "RandomInput.h"

namespace toliman {

/// Sends random MIDI in which every note and pedal press has its own release, so that whatever
/// still sounds after `releaseAll` is stuck. Does not allocate after construction.
class RandomPlayer {
 public:
  RandomPlayer(RandomInput& random, std::function<void(MidiMessage)> sendMessage)
      : random_(random), sendMessage_(std::move(sendMessage)) {}

  void sendNextMessage() {
    if (random_.generateInteger(4) == 0) return sendMessage_(random_.generateExpressionMessage());
    auto& press = presses_[random_.generateWord() % presses_.size()];
    if (press) return releasePress(press);
    press = random_.generatePressMessage();
    sendMessage_(*press);
  }

  void releaseAll() {
    for (auto& press : presses_) {
      if (press) releasePress(press);
    }
  }

 private:
  void releasePress(std::optional<MidiMessage>& press) {
    sendMessage_({press->status, press->data1, 0});
    press.reset();
  }

  RandomInput& random_;
  std::function<void(MidiMessage)> sendMessage_;
  std::array<std::optional<MidiMessage>, 20> presses_{};
};

}  // namespace toliman
