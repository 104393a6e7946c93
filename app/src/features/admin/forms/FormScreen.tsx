import { ApiError } from '@tele/contract/api';
import { collectFieldErrors } from '@tele/contract/common';
import { FormikProvider, useFormik, type FormikHelpers } from 'formik';
import type { PropsWithChildren, ReactElement } from 'react';
import type * as z from 'zod';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation } from '../../../runtime/navigation';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { convertToFormikErrors } from '../../../ui/form';
import { LeaveGuard } from '../../../ui/LeaveGuard';
import { Screen } from '../../../ui/Screen';
import { adminStrings } from '../strings';

interface Props<Values, Fields> extends PropsWithChildren {
  title: string;
  submitLabel?: string;
  initialValues: Values;
  parseValues: (values: Values) => z.ZodSafeParseResult<Fields>;
  /** Saves `fields` and leaves the screen. */
  onSubmit: (fields: Fields) => Promise<void>;
}

/** A form that is saved online. The server's validation errors appear beside their fields. */
export function FormScreen<Values extends object, Fields>(
  props: Props<Values, Fields>,
): ReactElement {
  const { title, submitLabel, initialValues, parseValues, onSubmit, children } = props;
  const navigation = useAppNavigation();
  const strings = useStrings(commonStrings);
  const { discardTitle } = useStrings(adminStrings);
  const saving = useAsyncAction(async (values: Values, helpers: FormikHelpers<Values>) => {
    const result = parseValues(values);
    try {
      if (result.success) await onSubmit(result.data);
    } catch (error) {
      if (error instanceof ApiError && error.code === 'invalidInput') {
        const errors = convertToFormikErrors<Values>(error.details);
        // A new submitCount scrolls the first invalid field into view.
        helpers.setFormikState((state) => ({
          ...state,
          errors,
          submitCount: state.submitCount + 1,
        }));
      }
      throw error;
    }
  });
  const form = useFormik({
    initialValues,
    validate: (values) => convertToFormikErrors(collectFieldErrors(parseValues(values).error)),
    onSubmit: saving.run,
  });

  const footer = (
    <>
      <Banner tone="danger" message={saving.errorMessage} />
      <Button
        label={submitLabel ?? strings.save}
        isPending={saving.isPending}
        onPress={() => void form.submitForm()}
      />
    </>
  );
  return (
    <FormikProvider value={form}>
      <Screen title={title} onBack={() => navigation.goBack()} footer={footer}>
        {children}
        {form.dirty && !saving.isPending && <LeaveGuard question={discardTitle} />}
      </Screen>
    </FormikProvider>
  );
}
