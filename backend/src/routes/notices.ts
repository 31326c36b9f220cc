import type { Router } from 'express';
import type { Backend } from '../backend';

export function routeNotices(_router: Router, _backend: Backend): void {}
