import { insertRow } from '../../dev/seed/insertRow.js';

// The factories serve both the server tests and the end-to-end tests, so they import no runner.
let factoryDependencies;

export function setFactoryDependencies(dependencies) {
  factoryDependencies = dependencies;
}

export function getFactoryDependencies() {
  return factoryDependencies;
}

export function createRow(tableName, values) {
  return insertRow(factoryDependencies.database, tableName, values);
}
