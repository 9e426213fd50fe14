import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { parseTypedNumber, roundToDecimals } from './numbers.js';

describe('parseTypedNumber', () => {
  for (const [text, value, comparator = null] of [
    ['12.8', 12.8],
    [' 12,8 ', 12.8],
    ['０．５', 0.5],
    ['\u202a12.8\u202c', 12.8],
    [',5', 0.5],
    ['12.', 12],
    ['0,125', 0.125],
    ['1.250', 1.25],
    ['1 250', 1250],
    ['1’250', 1250],
    ['1,250.5', 1250.5],
    ['1.250,5', 1250.5],
    ['48,000,000', 48_000_000],
    ['−2,5', -2.5],
    ['-0', 0],
    ['<0.2', 0.2, '<'],
    ['<= 0,2', 0.2, '<'],
    ['≥ 20', 20, '>'],
  ]) {
    it(`parses "${text}"`, () => assert.deepEqual(parseTypedNumber(text), { value, comparator }));
  }

  it('offers both readings of an ambiguous separator', () => {
    const isPlausible = () => true;
    assert.match(parseTypedNumber('1,250').message, /1250 or 1\.25\./);
    assert.match(parseTypedNumber('1,253').message, /1253 or 1\.253\./);
    assert.match(parseTypedNumber('1.253', isPlausible).message, /1253 or 1\.2530\./);
    assert.equal(parseTypedNumber('1.2530', isPlausible).value, 1.253);
  });

  it('refuses what is not one number', () => {
    for (const input of [
      '',
      '.',
      '12 8',
      '1.2.3',
      '1,25,0',
      '3-5',
      '1e5',
      '10²',
      '12 ng',
      '9'.repeat(13),
      Infinity,
    ]) {
      assert.deepEqual(Object.keys(parseTypedNumber(input)), ['message'], String(input));
    }
  });

  it('reads a decimal comma like a decimal point', () => {
    const property = fc.property(fc.nat(1e8), (hundredths) => {
      const text = (hundredths / 100).toFixed(2);
      assert.equal(parseTypedNumber(text).value, hundredths / 100);
      assert.deepEqual(parseTypedNumber(text.replace('.', ',')), parseTypedNumber(text));
    });
    fc.assert(property, { seed: 1 });
  });

  it('returns a finite value or a message for any text', () => {
    const texts = fc.string({ unit: fc.constantFrom(..."0123456789.,' <>=-e"), maxLength: 12 });
    const property = fc.property(texts, (text) => {
      const { value, message } = parseTypedNumber(text);
      assert.notEqual(Number.isFinite(value), typeof message === 'string');
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});

describe('roundToDecimals', () => {
  it('rounds a decimal half up despite its binary representation', () => {
    assert.equal(roundToDecimals(1.005, 2), 1.01);
  });
});
