import {
  collectionSchema,
  columnSchema,
  columnSummarySchema,
  dailyProblemSchema,
  outlineSchema,
  problemSchema,
  type Collection,
  type Column,
  type ColumnSummary,
  type DailyProblem,
  type Outline,
  type Problem,
} from '@atamakin/models';
import type { AxiosInstance } from 'axios';
import { soundRows } from './sound-rows';

export async function fetchCollections(http: AxiosInstance): Promise<Collection[]> {
  const { data } = await http.get('/v1/collections');
  return soundRows(collectionSchema).parse(data);
}

export async function fetchOutlines(http: AxiosInstance): Promise<Outline[]> {
  const { data } = await http.get('/v1/outlines');
  return soundRows(outlineSchema).parse(data);
}

export async function fetchCollectionProblems(http: AxiosInstance, id: string): Promise<Problem[]> {
  const { data } = await http.get(`/v1/collections/${encodeURIComponent(id)}/problems`);
  return soundRows(problemSchema).parse(data);
}

export async function fetchProblemsById(http: AxiosInstance, ids: string[]): Promise<Problem[]> {
  const { data } = await http.get('/v1/problems', { params: { ids: ids.join(',') } });
  return soundRows(problemSchema).parse(data);
}

export async function fetchDailies(
  http: AxiosInstance,
  days: { from: string; to: string },
): Promise<DailyProblem[]> {
  const { data } = await http.get('/v1/daily', { params: days });
  return soundRows(dailyProblemSchema).parse(data);
}

export async function fetchColumns(http: AxiosInstance): Promise<ColumnSummary[]> {
  const { data } = await http.get('/v1/columns');
  return soundRows(columnSummarySchema).parse(data);
}

export async function fetchColumn(http: AxiosInstance, id: string): Promise<Column> {
  const { data } = await http.get(`/v1/columns/${encodeURIComponent(id)}`);
  return columnSchema.parse(data);
}
