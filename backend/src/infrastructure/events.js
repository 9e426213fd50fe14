/** Runs the handlers of the event `name` in module order, in the transaction of `context`. */
export async function publishEvent(context, name, payload) {
  for (const handlersByEvent of context.eventHandlers) {
    await handlersByEvent[name]?.(context, payload);
  }
}
