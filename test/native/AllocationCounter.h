#pragma once

#include <atomic>
#include <cstddef>

// The address and thread sanitizers define this; the symbol is null in any other build.
extern "C" __attribute__((weak)) int __sanitizer_install_malloc_and_free_hooks(
    void (*onAllocate)(const volatile void*, std::size_t), void (*onFree)(const volatile void*));

namespace toliman {

/// Counts the heap allocations and deallocations that its thread makes during its lifetime.
class AllocationCounter {
 public:
  /// False without a sanitizer, where the count stays 0. Call it before starting other threads.
  static bool installHooks() {
    static const bool areHooksInstalled =
        __sanitizer_install_malloc_and_free_hooks != nullptr &&
        __sanitizer_install_malloc_and_free_hooks(
            [](const volatile void*, std::size_t) { ++threadCount_; },
            [](const volatile void*) { ++threadCount_; }) != 0;
    return areHooksInstalled;
  }

  int getCount() const { return threadCount_ - initialCount_; }

 private:
  /// Atomic because the optimizer assumes that `malloc` changes no ordinary variable.
  static inline thread_local std::atomic<int> threadCount_ = 0;

  int initialCount_ = threadCount_;
};

}  // namespace toliman
