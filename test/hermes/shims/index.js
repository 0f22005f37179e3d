/* global print */
// Adds what React Native's Hermes has and the older command-line VM lacks.
// Nothing belongs here that a phone does not have.
import { fromByteArray, toByteArray } from 'base64-js';
import './builtIns';
import './namedGroups';
import './textCoding';
import './timers';

class AbortController {
  listeners = new Set();

  signal = {
    aborted: false,
    addEventListener: (_type, listener) => this.listeners.add(listener),
    removeEventListener: (_type, listener) => this.listeners.delete(listener),
  };

  abort(reason) {
    if (!this.signal.aborted) {
      Object.assign(this.signal, { aborted: true, reason });
      this.listeners.forEach(listener => listener({ type: 'abort' }));
    }
  }
}

Object.assign(globalThis, {
  global: globalThis,
  self: globalThis,
  window: globalThis,
  AbortController,
  atob: base64 =>
    Array.from(toByteArray(base64), byte => String.fromCharCode(byte)).join(''),
  btoa: text => fromByteArray(Array.from(text, unit => unit.charCodeAt(0))),
  console: { debug: print, error: print, info: print, log: print, warn: print },
  performance: { now: Date.now },
});
