#pragma once

#include <cstdint>
#include <cstdlib>
#include <filesystem>
#include <fstream>
#include <span>
#include <string>

namespace laras::test {

/** An empty directory that is deleted, with its contents, on destruction. */
class TemporaryDirectory {
 public:
  TemporaryDirectory() {
    std::string pattern = std::filesystem::temp_directory_path() / "laras-XXXXXX";
    path_ = mkdtemp(pattern.data());
  }
  TemporaryDirectory(const TemporaryDirectory&) = delete;
  TemporaryDirectory& operator=(const TemporaryDirectory&) = delete;
  ~TemporaryDirectory() { std::filesystem::remove_all(path_); }

  std::string getPath(const std::string& fileName = "") const { return path_ / fileName; }
  bool isEmpty() const { return std::filesystem::is_empty(path_); }

  /** Returns the file's path. */
  std::string writeFile(const std::string& fileName, std::span<const uint8_t> bytes) const {
    std::ofstream(getPath(fileName), std::ios::binary)
        .write(reinterpret_cast<const char*>(bytes.data()), std::ssize(bytes));
    return getPath(fileName);
  }

 private:
  std::filesystem::path path_;
};

}  // namespace laras::test
