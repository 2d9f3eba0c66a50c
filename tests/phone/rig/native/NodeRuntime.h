// JSI, React Native's interface between C++ and JavaScript, on top of Node-API. Only what the library calls is here.
#pragma once

#include <jsi/jsi.h>
#include <node_api.h>

using namespace facebook::jsi;

#define NOT_NEEDED \
  override { throw JSINativeException(std::string("The rig has no ") + __func__); }

class NodeRuntime : public Runtime {
 public:
  explicit NodeRuntime(napi_env env);

  // NodeValues.cpp: values between the two interfaces, and strings.
  napi_value toNode(const Value &value) const;
  Value fromNode(napi_value value);
  /// Turns a failed call's pending exception into a C++ one.
  void check(napi_status status);

  PointerValue *cloneString(const PointerValue *pointer) override;
  PointerValue *clonePropNameID(const PointerValue *pointer) override;
  PointerValue *cloneObject(const PointerValue *pointer) override;
  PropNameID createPropNameIDFromAscii(const char *text, size_t length) override;
  PropNameID createPropNameIDFromUtf8(const uint8_t *text, size_t length) override;
  PropNameID createPropNameIDFromString(const String &string) override;
  String createStringFromAscii(const char *text, size_t length) override;
  String createStringFromUtf8(const uint8_t *text, size_t length) override;
  std::string utf8(const PropNameID &name) override { return textOf(name); }
  std::string utf8(const String &string) override { return textOf(string); }
  bool compare(const PropNameID &a, const PropNameID &b) override { return textOf(a) == textOf(b); }
  bool strictEquals(const String &a, const String &b) const override { return textOf(a) == textOf(b); }

  // NodeObjects.cpp: objects, host objects, arrays and buffers.
  Object global() override;
  Object createObject() override;
  Object createObject(std::shared_ptr<HostObject> host) override;
  std::shared_ptr<HostObject> getHostObject(const Object &object) override;
  bool isHostObject(const Object &object) const override;
  Value getProperty(const Object &object, const PropNameID &name) override { return get(object, name); }
  Value getProperty(const Object &object, const String &name) override { return get(object, name); }
  bool hasProperty(const Object &object, const PropNameID &name) override { return has(object, name); }
  bool hasProperty(const Object &object, const String &name) override { return has(object, name); }
  void setPropertyValue(const Object &object, const PropNameID &name, const Value &value) override {
    set(object, name, value);
  }
  void setPropertyValue(const Object &object, const String &name, const Value &value) override {
    set(object, name, value);
  }
  Array getPropertyNames(const Object &object) override;
  bool strictEquals(const Object &a, const Object &b) const override;
  bool isArray(const Object &object) const override;
  Array createArray(size_t length) override;
  size_t size(const Array &array) override;
  Value getValueAtIndex(const Array &array, size_t index) override;
  void setValueAtIndexImpl(const Array &array, size_t index, const Value &value) override;
  bool isArrayBuffer(const Object &object) const override;
  ArrayBuffer createArrayBuffer(std::shared_ptr<MutableBuffer> buffer) override;
  size_t size(const ArrayBuffer &buffer) override;
  uint8_t *data(const ArrayBuffer &buffer) override;
  void setExternalMemoryPressure(const Object &, size_t) override {}

  // NodeFunctions.cpp: calls in both directions.
  Value evaluateJavaScript(const std::shared_ptr<const Buffer> &source, const std::string &url) override;
  bool isFunction(const Object &object) const override;
  Function createFunctionFromHostFunction(const PropNameID &name, unsigned, HostFunctionType body) override;
  Value call(const Function &function, const Value &self, const Value *args, size_t count) override;
  Value callAsConstructor(const Function &function, const Value *args, size_t count) override;
  bool instanceOf(const Object &object, const Function &constructor) override;

  std::string description() override { return "Node"; }
  bool isInspectable() override { return false; }

  std::shared_ptr<const PreparedJavaScript> prepareJavaScript(const std::shared_ptr<const Buffer> &, std::string)
      NOT_NEEDED
  Value evaluatePreparedJavaScript(const std::shared_ptr<const PreparedJavaScript> &) NOT_NEEDED
  void queueMicrotask(const Function &) NOT_NEEDED
  bool drainMicrotasks(int) NOT_NEEDED
  PointerValue *cloneSymbol(const PointerValue *) NOT_NEEDED
  PointerValue *cloneBigInt(const PointerValue *) NOT_NEEDED
  PropNameID createPropNameIDFromSymbol(const Symbol &) NOT_NEEDED
  std::string symbolToString(const Symbol &) NOT_NEEDED
  BigInt createBigIntFromInt64(int64_t) NOT_NEEDED
  BigInt createBigIntFromUint64(uint64_t) NOT_NEEDED
  bool bigintIsInt64(const BigInt &) NOT_NEEDED
  bool bigintIsUint64(const BigInt &) NOT_NEEDED
  uint64_t truncate(const BigInt &) NOT_NEEDED
  String bigintToString(const BigInt &, int) NOT_NEEDED
  HostFunctionType &getHostFunction(const Function &) NOT_NEEDED
  bool isHostFunction(const Function &) const NOT_NEEDED
  bool hasNativeState(const Object &) NOT_NEEDED
  std::shared_ptr<NativeState> getNativeState(const Object &) NOT_NEEDED
  void setNativeState(const Object &, std::shared_ptr<NativeState>) NOT_NEEDED
  WeakObject createWeakObject(const Object &) NOT_NEEDED
  Value lockWeakObject(const WeakObject &) NOT_NEEDED
  bool strictEquals(const Symbol &, const Symbol &) const NOT_NEEDED
  bool strictEquals(const BigInt &, const BigInt &) const NOT_NEEDED

 private:
  struct ObjectPointer;
  struct TextPointer;

  static const std::string &textOf(const PointerValue *pointer);
  static const std::string &textOf(const Pointer &pointer) { return textOf(getPointerValue(pointer)); }
  napi_value nodeObject(const PointerValue *pointer) const;
  napi_value nodeObject(const Object &object) const { return nodeObject(getPointerValue(object)); }
  napi_value nodeString(const std::string &text) const;
  std::vector<napi_value> nodeArguments(const Value *args, size_t count) const;
  Object wrap(napi_value object);
  void freeDroppedReferences();

  Value get(const Object &object, const Pointer &name);
  bool has(const Object &object, const Pointer &name);
  void set(const Object &object, const Pointer &name, const Value &value);

  napi_env env_;
  /// C++ may drop a value on any thread, but only JavaScript's may free its reference.
  std::vector<napi_ref> droppedReferences_;
  std::mutex droppedReferencesMutex_;
  std::optional<Function> createProxy_;
};
