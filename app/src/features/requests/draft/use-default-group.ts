import type { FormikProps } from 'formik';
import { useEffect } from 'react';
import { useExpertGroups } from '../../directory/expert-groups';
import { findDefaultGroupId, type RequestDraft } from './request-draft';

/** Fills in the target group of a form that was opened before the first sync had delivered any. */
export function useDefaultGroup({ values, setFieldValue }: FormikProps<RequestDraft>): void {
  const defaultGroupId = findDefaultGroupId(useExpertGroups(), values.type);
  const hasNoGroup = values.targetGroupId === '';
  useEffect(() => {
    if (hasNoGroup && defaultGroupId !== '') void setFieldValue('targetGroupId', defaultGroupId);
  }, [hasNoGroup, defaultGroupId, setFieldValue]);
}
