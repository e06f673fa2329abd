import {createContext, useContext} from 'react';
import type {DigController} from '../../dig/digController';

export const DigControllerContext = createContext<DigController | null>(null);

export function useDigController(): DigController {
  const controller = useContext(DigControllerContext);
  if (controller === null) {
    throw new Error(
      'useDigController requires a DigControllerContext provider',
    );
  }
  return controller;
}
