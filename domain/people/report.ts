import { object, string, type InferType } from 'yup';
import { textSchema } from '../text';

export const REPORT_REASONS = ['spam', 'harassment', 'inappropriate', 'other'] as const;
export const MAX_REPORT_NOTE_LENGTH = 500;

export const complaintSchema = object({
  reason: string().oneOf(REPORT_REASONS, 'Choose a reason.').required('Choose a reason.'),
  note: textSchema(MAX_REPORT_NOTE_LENGTH).default(''),
});

export type Complaint = InferType<typeof complaintSchema>;
