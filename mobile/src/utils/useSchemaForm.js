import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

/** A form that is judged by one of the schemas that the server uses too. */
export const useSchemaForm = (schema, defaultValues) =>
  useForm({ resolver: yupResolver(schema), defaultValues });
