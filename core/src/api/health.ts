import Joi from 'joi';
import {endpoint} from './endpoint';
import {oneOf, shape} from './fields';

export interface Health {
  status: 'ok';
  test_money: boolean;
}

export const checkHealth = endpoint({
  method: 'GET',
  path: '/health',
  access: 'public',
  summary: 'Answers 200 when the database answers',
  reply: shape<Health>({status: oneOf(['ok']), test_money: Joi.boolean()}),
});
