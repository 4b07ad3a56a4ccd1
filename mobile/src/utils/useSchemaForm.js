import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { useReportFormStatus } from './formStatus';

/** A form that is judged by one of the schemas that the server uses too. */
export const useSchemaForm = (schema, defaultValues) => {
  const form = useForm({ resolver: yupResolver(schema), defaultValues });
  useReportFormStatus('submits', form.formState.submitCount);
  return form;
};
