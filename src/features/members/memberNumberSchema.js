import { createTextSchema } from '../../utils';

export const MAX_MEMBER_NUMBER_LENGTH = 40;

export const memberNumberSchema = createTextSchema({ maxLength: MAX_MEMBER_NUMBER_LENGTH });
