import type { Router } from 'express';
import type { Backend } from '../backend';

export function routeHolidays(_router: Router, _backend: Backend): void {}
