#include "NodeRuntime.h"

namespace {

constexpr size_t MAX_ARGUMENTS = 8;

struct HostFunction {
  NodeRuntime &runtime;
  HostFunctionType body;
};

} // namespace

Value NodeRuntime::evaluateJavaScript(const std::shared_ptr<const Buffer> &source, const std::string &) {
  std::string text(reinterpret_cast<const char *>(source->data()), source->size());
  napi_value result;
  check(napi_run_script(env_, nodeString(text), &result));
  return fromNode(result);
}

bool NodeRuntime::isFunction(const Object &object) const {
  napi_valuetype type;
  napi_typeof(env_, nodeObject(object), &type);
  return type == napi_function;
}

Function NodeRuntime::createFunctionFromHostFunction(const PropNameID &name, unsigned, HostFunctionType body) {
  auto invoke = [](napi_env env, napi_callback_info call) -> napi_value {
    size_t count = MAX_ARGUMENTS;
    napi_value nodeArgs[MAX_ARGUMENTS];
    napi_value self;
    void *data;
    napi_get_cb_info(env, call, &count, nodeArgs, &self, &data);
    auto &[runtime, body] = *static_cast<HostFunction *>(data);
    runtime.freeDroppedReferences();

    count = std::min(count, MAX_ARGUMENTS);
    Value args[MAX_ARGUMENTS];
    for (size_t index = 0; index < count; index++) args[index] = runtime.fromNode(nodeArgs[index]);
    try {
      return runtime.toNode(body(runtime, runtime.fromNode(self), args, count));
    } catch (const JSError &error) {
      napi_throw(env, runtime.toNode(error.value()));
    } catch (const std::exception &error) {
      napi_throw_error(env, nullptr, error.what());
    }
    return nullptr;
  };
  auto release = [](napi_env, void *data, void *) { delete static_cast<HostFunction *>(data); };

  auto *host = new HostFunction{*this, std::move(body)};
  napi_value function;
  napi_create_function(env_, textOf(name).data(), textOf(name).size(), invoke, host, &function);
  napi_add_finalizer(env_, function, host, release, nullptr, nullptr);
  return wrap(function).getFunction(*this);
}

std::vector<napi_value> NodeRuntime::nodeArguments(const Value *args, size_t count) const {
  std::vector<napi_value> converted;
  for (size_t index = 0; index < count; index++) converted.push_back(toNode(args[index]));
  return converted;
}

Value NodeRuntime::call(const Function &function, const Value &self, const Value *args, size_t count) {
  napi_value result;
  check(napi_call_function(env_, toNode(self), nodeObject(function), count, nodeArguments(args, count).data(), &result));
  return fromNode(result);
}

Value NodeRuntime::callAsConstructor(const Function &function, const Value *args, size_t count) {
  napi_value result;
  check(napi_new_instance(env_, nodeObject(function), count, nodeArguments(args, count).data(), &result));
  return fromNode(result);
}

bool NodeRuntime::instanceOf(const Object &object, const Function &constructor) {
  bool result;
  check(napi_instanceof(env_, nodeObject(object), nodeObject(constructor), &result));
  return result;
}
