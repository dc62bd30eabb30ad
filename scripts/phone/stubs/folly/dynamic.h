#pragma once

// React Native's bridging headers name this type, and the app does not use it.
namespace folly {
struct dynamic {};
}  // namespace folly
