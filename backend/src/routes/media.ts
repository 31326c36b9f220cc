import type { Router } from 'express';
import type { Backend } from '../backend';

export function routeMedia(_router: Router, _backend: Backend): void {}
