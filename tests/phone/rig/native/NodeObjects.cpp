#include "NodeRuntime.h"

namespace {

/// Node-API has no objects whose properties run C++, so a host object is a Proxy.
/// Like Hermes's, it claims to have every property: that is how the worklets library knows one.
constexpr const char *PROXY_FACTORY = R"(
  (get, set) => {
    const traps = {
      get: (_, name, proxy) => (typeof name === 'string' ? get(proxy, name) : undefined),
      set: (_, name, value, proxy) => set(proxy, name, value),
      has: () => true,
    };
    return () => new Proxy({}, traps);
  }
)";

Value getFromHost(Runtime &runtime, const Value &, const Value *args, size_t) {
  auto name = PropNameID::forString(runtime, args[1].asString(runtime));
  return args[0].asObject(runtime).getHostObject(runtime)->get(runtime, name);
}

Value setOnHost(Runtime &runtime, const Value &, const Value *args, size_t) {
  auto name = PropNameID::forString(runtime, args[1].asString(runtime));
  args[0].asObject(runtime).getHostObject(runtime)->set(runtime, name, args[2]);
  return true;
}

} // namespace

NodeRuntime::NodeRuntime(napi_env env) : env_(env) {
  auto trap = [this](const char *name, HostFunctionType body) {
    return Function::createFromHostFunction(*this, PropNameID::forAscii(*this, name), 0, body);
  };
  auto factory = evaluateJavaScript(std::make_shared<StringBuffer>(PROXY_FACTORY), "").asObject(*this);
  auto create = factory.asFunction(*this).call(*this, trap("get", getFromHost), trap("set", setOnHost));
  createProxy_ = create.asObject(*this).asFunction(*this);
}

Object NodeRuntime::global() {
  napi_value object;
  napi_get_global(env_, &object);
  return wrap(object);
}

Object NodeRuntime::createObject() {
  napi_value object;
  napi_create_object(env_, &object);
  return wrap(object);
}

Object NodeRuntime::createObject(std::shared_ptr<HostObject> host) {
  using Owner = std::shared_ptr<HostObject>;
  auto proxy = createProxy_->call(*this).asObject(*this);
  auto release = [](napi_env, void *owner, void *) { delete static_cast<Owner *>(owner); };
  check(napi_wrap(env_, nodeObject(proxy), new Owner(host), release, nullptr, nullptr));
  return proxy;
}

std::shared_ptr<HostObject> NodeRuntime::getHostObject(const Object &object) {
  void *owner;
  check(napi_unwrap(env_, nodeObject(object), &owner));
  return *static_cast<std::shared_ptr<HostObject> *>(owner);
}

bool NodeRuntime::isHostObject(const Object &object) const {
  void *owner;
  return napi_unwrap(env_, nodeObject(object), &owner) == napi_ok;
}

Value NodeRuntime::get(const Object &object, const Pointer &name) {
  napi_value value;
  check(napi_get_property(env_, nodeObject(object), nodeString(textOf(name)), &value));
  return fromNode(value);
}

bool NodeRuntime::has(const Object &object, const Pointer &name) {
  bool found;
  check(napi_has_property(env_, nodeObject(object), nodeString(textOf(name)), &found));
  return found;
}

void NodeRuntime::set(const Object &object, const Pointer &name, const Value &value) {
  check(napi_set_property(env_, nodeObject(object), nodeString(textOf(name)), toNode(value)));
}

Array NodeRuntime::getPropertyNames(const Object &object) {
  napi_value names;
  check(napi_get_property_names(env_, nodeObject(object), &names));
  return wrap(names).getArray(*this);
}

bool NodeRuntime::strictEquals(const Object &a, const Object &b) const {
  bool equal;
  napi_strict_equals(env_, nodeObject(a), nodeObject(b), &equal);
  return equal;
}

bool NodeRuntime::isArray(const Object &object) const {
  bool result;
  napi_is_array(env_, nodeObject(object), &result);
  return result;
}

Array NodeRuntime::createArray(size_t length) {
  napi_value array;
  napi_create_array_with_length(env_, length, &array);
  return wrap(array).getArray(*this);
}

size_t NodeRuntime::size(const Array &array) {
  uint32_t length;
  napi_get_array_length(env_, nodeObject(array), &length);
  return length;
}

Value NodeRuntime::getValueAtIndex(const Array &array, size_t index) {
  napi_value value;
  check(napi_get_element(env_, nodeObject(array), index, &value));
  return fromNode(value);
}

void NodeRuntime::setValueAtIndexImpl(const Array &array, size_t index, const Value &value) {
  check(napi_set_element(env_, nodeObject(array), index, toNode(value)));
}

bool NodeRuntime::isArrayBuffer(const Object &object) const {
  bool result;
  napi_is_arraybuffer(env_, nodeObject(object), &result);
  return result;
}

/// A view of C++ memory and not a copy, as on Hermes. The app's shared memory rests on this.
ArrayBuffer NodeRuntime::createArrayBuffer(std::shared_ptr<MutableBuffer> buffer) {
  using Owner = std::shared_ptr<MutableBuffer>;
  auto release = [](napi_env, void *, void *owner) { delete static_cast<Owner *>(owner); };
  napi_value view;
  check(napi_create_external_arraybuffer(env_, buffer->data(), buffer->size(), release, new Owner(buffer), &view));
  return wrap(view).getArrayBuffer(*this);
}

size_t NodeRuntime::size(const ArrayBuffer &buffer) {
  size_t bytes;
  napi_get_arraybuffer_info(env_, nodeObject(buffer), nullptr, &bytes);
  return bytes;
}

uint8_t *NodeRuntime::data(const ArrayBuffer &buffer) {
  void *bytes;
  napi_get_arraybuffer_info(env_, nodeObject(buffer), &bytes, nullptr);
  return static_cast<uint8_t *>(bytes);
}
