/** Encryption of sold PIN codes, bound to their sale. */
import { pinCodeSchema, type PinCode } from '@ramal/core';
import { decryptText, encryptText } from '../security/encryption';
import type { PinCodeKey } from '../settings';

interface EncryptedPinCodes {
  pins_encrypted: Buffer;
  pins_key_id: number;
}

export function encryptPinCodes(
  [currentKey]: PinCodeKey[],
  saleId: string,
  pins: PinCode[],
): EncryptedPinCodes {
  if (!currentKey) {
    throw new Error('pinCodeKeys is empty');
  }
  return {
    pins_encrypted: encryptText(currentKey.key, JSON.stringify(pins), saleId),
    pins_key_id: currentKey.id,
  };
}

export function decryptPinCodes(
  keys: PinCodeKey[],
  saleId: string,
  { pins_encrypted, pins_key_id }: EncryptedPinCodes,
): PinCode[] {
  const key = keys.find(candidate => candidate.id === pins_key_id);
  if (!key) {
    throw new Error(`pinCodeKeys has no key with id ${pins_key_id}`);
  }
  const json = decryptText(key.key, pins_encrypted, saleId);
  return pinCodeSchema.array().parse(JSON.parse(json));
}
