import { useTranslation } from 'react-i18next';
import type { TextContext } from '../services/records/recordText';
import { useFormatter } from './useFormatter';
import { useMemberNames } from './useMemberNames';

export function useTextContext(): TextContext {
  return { t: useTranslation().t, formatter: useFormatter(), getMemberName: useMemberNames() };
}
