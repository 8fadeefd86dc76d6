import Joi from 'joi';
import {integer, listOf, shape} from './fields';

export const DEFAULT_PAGE_SIZE = 50;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export interface PageQuery {
  cursor?: string;
  limit?: number;
}

export const pageQueryKeys = {
  cursor: Joi.string().max(200).empty('').optional(),
  limit: integer.min(1).max(200).optional(),
};

export const pageQuery = shape<PageQuery>(pageQueryKeys);

export function pageOf<Item>(
  item: Joi.AnySchema<Item>,
): Joi.ObjectSchema<Page<Item>> {
  return shape<Page<Item>>({
    items: listOf(item),
    next_cursor: Joi.string().allow(null),
  });
}
