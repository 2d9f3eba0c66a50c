#include "NodeRuntime.h"

struct NodeRuntime::ObjectPointer : PointerValue {
  NodeRuntime &runtime;
  napi_ref reference;

  ObjectPointer(NodeRuntime &owner, napi_value object) : runtime(owner) {
    napi_create_reference(runtime.env_, object, 1, &reference);
  }

  void invalidate() noexcept override {
    std::scoped_lock lock(runtime.droppedReferencesMutex_);
    runtime.droppedReferences_.push_back(reference);
    delete this;
  }
};

/// Node-API keeps no references to strings, so they are copied.
struct NodeRuntime::TextPointer : PointerValue {
  std::string text;

  explicit TextPointer(std::string value) : text(std::move(value)) {}
  void invalidate() noexcept override { delete this; }
};

void NodeRuntime::freeDroppedReferences() {
  std::scoped_lock lock(droppedReferencesMutex_);
  for (napi_ref reference : droppedReferences_) napi_delete_reference(env_, reference);
  droppedReferences_.clear();
}

void NodeRuntime::check(napi_status status) {
  if (status == napi_ok) return;
  bool hasException;
  napi_is_exception_pending(env_, &hasException);
  if (!hasException) throw JSINativeException("Node-API failed with status " + std::to_string(status));
  napi_value exception;
  napi_get_and_clear_last_exception(env_, &exception);
  throw JSError(*this, fromNode(exception));
}

const std::string &NodeRuntime::textOf(const PointerValue *pointer) {
  return static_cast<const TextPointer *>(pointer)->text;
}

napi_value NodeRuntime::nodeObject(const PointerValue *pointer) const {
  napi_value object;
  napi_get_reference_value(env_, static_cast<const ObjectPointer *>(pointer)->reference, &object);
  return object;
}

napi_value NodeRuntime::nodeString(const std::string &text) const {
  napi_value string;
  napi_create_string_utf8(env_, text.data(), text.size(), &string);
  return string;
}

Object NodeRuntime::wrap(napi_value object) {
  return make<Object>(new ObjectPointer(*this, object));
}

napi_value NodeRuntime::toNode(const Value &value) const {
  if (value.isObject()) return nodeObject(getPointerValue(value));
  if (value.isString()) return nodeString(textOf(getPointerValue(value)));
  napi_value result;
  if (value.isNumber()) napi_create_double(env_, value.getNumber(), &result);
  else if (value.isBool()) napi_get_boolean(env_, value.getBool(), &result);
  else if (value.isNull()) napi_get_null(env_, &result);
  else napi_get_undefined(env_, &result);
  return result;
}

Value NodeRuntime::fromNode(napi_value value) {
  napi_valuetype type;
  napi_typeof(env_, value, &type);
  switch (type) {
    case napi_null:
      return Value::null();
    case napi_boolean: {
      bool flag;
      napi_get_value_bool(env_, value, &flag);
      return flag;
    }
    case napi_number: {
      double number;
      napi_get_value_double(env_, value, &number);
      return number;
    }
    case napi_string: {
      size_t length;
      napi_get_value_string_utf8(env_, value, nullptr, 0, &length);
      std::string text(length, '\0');
      napi_get_value_string_utf8(env_, value, text.data(), length + 1, &length);
      return make<String>(new TextPointer(std::move(text)));
    }
    case napi_object:
    case napi_function:
      return wrap(value);
    default:
      return Value::undefined();
  }
}

Runtime::PointerValue *NodeRuntime::cloneString(const PointerValue *pointer) {
  return new TextPointer(textOf(pointer));
}

Runtime::PointerValue *NodeRuntime::clonePropNameID(const PointerValue *pointer) {
  return cloneString(pointer);
}

Runtime::PointerValue *NodeRuntime::cloneObject(const PointerValue *pointer) {
  return new ObjectPointer(*this, nodeObject(pointer));
}

PropNameID NodeRuntime::createPropNameIDFromAscii(const char *text, size_t length) {
  return make<PropNameID>(new TextPointer({text, length}));
}

PropNameID NodeRuntime::createPropNameIDFromUtf8(const uint8_t *text, size_t length) {
  return createPropNameIDFromAscii(reinterpret_cast<const char *>(text), length);
}

PropNameID NodeRuntime::createPropNameIDFromString(const String &string) {
  return make<PropNameID>(new TextPointer(textOf(string)));
}

String NodeRuntime::createStringFromAscii(const char *text, size_t length) {
  return make<String>(new TextPointer({text, length}));
}

String NodeRuntime::createStringFromUtf8(const uint8_t *text, size_t length) {
  return createStringFromAscii(reinterpret_cast<const char *>(text), length);
}
