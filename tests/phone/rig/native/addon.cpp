// Installs the audio library's globals in Node, as its native module does on a phone, and exports the sound card.
#include <audioapi/android/core/AudioPlayer.h> // First: the installer brings another `Result`.
#include <audioapi/AudioAPIModuleInstaller.h>
#include <malloc.h>
#include "NodeRuntime.h"

using facebook::react::CallFunc;
using facebook::react::CallInvoker;

// The installer names the recorder, whose real source needs a microphone.
namespace audioapi {
AudioRecorderHostObject::AudioRecorderHostObject(
    const std::shared_ptr<AudioEventHandlerRegistry> &, Runtime *, const std::shared_ptr<CallInvoker> &) {}
AudioRecorderHostObject::~AudioRecorderHostObject() = default;
} // namespace audioapi

namespace {

/// Lets the library's threads settle promises and fire events on JavaScript's.
class NodeInvoker : public CallInvoker {
 public:
  NodeInvoker(napi_env env, NodeRuntime &runtime) {
    auto run = [](napi_env env, napi_value, void *runtime, void *data) {
      // Node passes no environment while it shuts down.
      if (env) (*std::unique_ptr<CallFunc>(static_cast<CallFunc *>(data)))(*static_cast<NodeRuntime *>(runtime));
    };
    napi_value name = runtime.toNode(String::createFromAscii(runtime, "audio"));
    napi_create_threadsafe_function(env, nullptr, nullptr, name, 0, 1, nullptr, nullptr, &runtime, run, &queue_);
  }

  void invokeAsync(CallFunc &&job) noexcept override {
    napi_call_threadsafe_function(queue_, new CallFunc(std::move(job)), napi_tsfn_nonblocking);
  }
  void invokeSync(CallFunc &&) NOT_NEEDED

 private:
  napi_threadsafe_function queue_;
};

std::span<float> floatsOf(Runtime &runtime, const Value &value) {
  auto array = value.asObject(runtime);
  auto *bytes = array.getPropertyAsObject(runtime, "buffer").getArrayBuffer(runtime).data(runtime);
  auto offset = static_cast<size_t>(array.getProperty(runtime, "byteOffset").asNumber());
  auto length = static_cast<size_t>(array.getProperty(runtime, "length").asNumber());
  return {reinterpret_cast<float *>(bytes + offset), length};
}

std::vector<std::shared_ptr<oboe::AudioStream>> liveStreams() {
  std::vector<std::shared_ptr<oboe::AudioStream>> live;
  for (const auto &stream : oboe::streams)
    if (auto alive = stream.lock()) live.push_back(alive);
  return live;
}

/// Callbacks that made sound while the library took its driver for stopped, and so let other threads change what it renders.
int unguardedCallbacks = 0;

/// pull(left, right): adds the sound of every running context to two Float32Arrays.
Value pull(Runtime &runtime, const Value &, const Value *args, size_t) {
  for (const auto &stream : liveStreams()) {
    const auto &driver = static_cast<audioapi::AudioPlayer &>(*stream->dataCallback);
    const bool wasRunning = driver.isRunning();
    const bool rendered = stream->mixInto(floatsOf(runtime, args[0]), floatsOf(runtime, args[1]));
    if (rendered && !wasRunning && !driver.isRunning()) unguardedCallbacks++;
  }
  return Value::undefined();
}

Value runningContexts(Runtime &, const Value &, const Value *, size_t) {
  return static_cast<int>(std::ranges::count_if(liveStreams(), &oboe::AudioStream::isOn));
}

/// setDevice(startFrames, burstFrames, opens, starts)
Value setDevice(Runtime &, const Value &, const Value *args, size_t) {
  oboe::device.startFrames = args[0].asNumber();
  oboe::device.burstFrames = args[1].asNumber();
  oboe::device.opens = args[2].asBool();
  oboe::device.starts = args[3].asBool();
  return Value::undefined();
}

Value changeOutput(Runtime &, const Value &, const Value *, size_t) {
  for (const auto &stream : liveStreams()) stream->disconnect();
  return Value::undefined();
}

/// What C++ and typed arrays hold. Unlike the process's size, it falls as soon as memory is freed.
Value allocatedBytes(Runtime &, const Value &, const Value *, size_t) {
  auto heap = mallinfo2();
  return static_cast<double>(heap.uordblks + heap.hblkhd);
}

} // namespace

NAPI_MODULE_INIT() {
  // A phone's allocator maps each large block by itself, and unmaps it when freed. glibc's has to be told.
  mallopt(M_MMAP_THRESHOLD, 128 * 1024);
  // Never freed: the library's objects use it until the process ends.
  auto &runtime = *new NodeRuntime(env);
  auto invoker = std::make_shared<NodeInvoker>(env, runtime);
  auto events = std::make_shared<audioapi::AudioEventHandlerRegistry>(&runtime, invoker);
  audioapi::AudioAPIModuleInstaller::injectJSIBindings(&runtime, invoker, events);

  auto module = runtime.fromNode(exports).asObject(runtime);
  auto define = [&](const char *name, HostFunctionType body) {
    auto id = PropNameID::forAscii(runtime, name);
    module.setProperty(runtime, id, Function::createFromHostFunction(runtime, id, 0, body));
  };
  define("pull", pull);
  define("runningContexts", runningContexts);
  define("setDevice", setDevice);
  define("changeOutput", changeOutput);
  define("unguardedCallbacks", [](auto &&...) { return Value(unguardedCallbacks); });
  define("allocatedBytes", allocatedBytes);
  return exports;
}
