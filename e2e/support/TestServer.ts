import type { Schemas } from '@soako/mobile/src/api/types';
import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { ApiUser, OSU } from './ApiUser';
import { getDatabaseUrl, queryDatabase } from './database';
import { ROOT_DIRECTORY, SERVER_BINARY } from './paths';

export const PASSWORD = 'correct horse';
/** A Monday at 09:00 in Accra. */
const START_TIME = new Date('2027-01-11T09:00:00Z');

const ALL_SERVICES = ['rubbish', 'supply', 'sewage', 'towing', 'debris', 'cargo'];

/** The dev server on a database of its own, with the sample prices and without simulated drivers. */
export class TestServer {
  url = '';
  readonly logLines: string[] = [];
  /** Browsers register here, so that their clocks follow the server's. */
  readonly clockListeners: ((time: Date) => Promise<void>)[] = [];

  private readonly databaseName = `soako_e2e_${randomUUID().replaceAll('-', '')}`;
  private process?: ChildProcess;
  private clockOffsetMs = 0;

  async start(mediaDirectory: string, variables: Record<string, string>) {
    const child = spawn(SERVER_BINARY, {
      stdio: ['ignore', 'ignore', 'pipe'],
      env: {
        ...process.env,
        DATABASE_URL: getDatabaseUrl(this.databaseName),
        DATABASE_POOL_SIZE: '5',
        HOST: '127.0.0.1',
        PORT: '0',
        LOG_LEVEL: 'info',
        MEDIA_DIRECTORY: mediaDirectory,
        PASSWORD_HASH_COST: '4',
        DEV_SIMULATOR: 'false',
        ...variables,
      },
    });
    this.process = child;
    this.url = await new Promise((resolve, reject) => {
      child.on('exit', () => reject(new Error(`the server exited:\n${this.logLines.join('\n')}`)));
      createInterface(child.stderr).on('line', (line) => {
        this.logLines.push(line);
        const address = /setting=PORT address=(\S+)/.exec(line)?.[1];
        if (address) resolve(`http://${address}`);
      });
    });
    await this.setTime(START_TIME);
  }

  async stop() {
    if (this.process?.kill('SIGKILL')) await once(this.process, 'exit');
    await queryDatabase('postgres', `DROP DATABASE IF EXISTS ${this.databaseName} WITH (FORCE)`);
  }

  async sendRequest<Result>(method: string, path: string, body?: object, headers = {}) {
    const isForm = body instanceof FormData;
    const response = await fetch(this.url + path, {
      method,
      headers: isForm ? headers : { 'Content-Type': 'application/json', ...headers },
      body: isForm ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return (isJson ? JSON.parse(text) : text) as Result;
  }

  /** Runs a statement as operations staff would, and returns its rows. */
  executeSql(statement: string, values?: unknown[]) {
    return queryDatabase(this.databaseName, statement, values);
  }

  /** Loads Accra's real roads if GEODATA_DIRECTORY has them. Routes are straight lines otherwise. */
  async importAccraRoads() {
    const directory = process.env.GEODATA_DIRECTORY;
    if (!directory) return;
    const extract = join(directory, 'accra-roads.osm.pbf');
    execFileSync('go', ['-C', 'apps/server', 'run', './cmd/soako', 'import-map', extract], {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, CGO_ENABLED: '0', DATABASE_URL: getDatabaseUrl(this.databaseName) },
      stdio: 'pipe',
    });
    await this.advanceClock({ seconds: 10 });
    // The first request loads the roads, which would outlast a screenshot.
    await this.sendRequest('GET', '/dev/map/roads?south=5.55&west=-0.19&north=5.56&east=-0.18');
  }

  getTime() {
    return new Date(Date.now() + this.clockOffsetMs);
  }

  /** Sets the clock of the server and of every open app, then runs the jobs that are due. */
  async setTime(time: Date) {
    this.clockOffsetMs = time.getTime() - Date.now();
    await this.sendRequest('PUT', '/dev/clock', { time });
    await Promise.all(this.clockListeners.map((listener) => listener(this.getTime())));
    await this.sendRequest('POST', '/dev/jobs');
  }

  advanceClock({ hours = 0, minutes = 0, seconds = 0 }) {
    const durationMs = ((hours * 60 + minutes) * 60 + seconds) * 1000;
    return this.setTime(new Date(this.getTime().getTime() + durationMs));
  }

  async signUpUser(overrides: Partial<Schemas['SignUpRequest']> = {}) {
    const session = await this.sendRequest<Schemas['Session']>('POST', '/auth/sign-up', {
      name: 'Ama Boateng',
      email: `ama.${randomUUID().slice(0, 6)}@example.com`,
      password: PASSWORD,
      phone: '0240000001',
      location: OSU,
      ...overrides,
    });
    return new ApiUser(this, session);
  }

  /** A customer with a saved home and money in the wallet. */
  async createCustomer({ name = 'Ama Boateng', balanceGhs = '100.00' } = {}) {
    const customer = await this.signUpUser({ name });
    await customer.savePlace();
    if (Number(balanceGhs) > 0) await customer.fundWallet(balanceGhs);
    return customer;
  }

  /** A verified driver for every service, online about 1.2 km from the customers' home. */
  async createDriver({
    name = 'Kwame Mensah',
    vehicle = 'Aboboyaa',
    numberPlate = 'M 4821-24',
    position = { lat: 5.5655, lng: -0.187 },
    isOnline = true,
  } = {}) {
    const driver = await this.signUpUser({ name, phone: '0550000001' });
    await this.executeSql(`UPDATE users SET role = 'driver' WHERE id = $1`, [driver.id]);
    await this.executeSql(
      `INSERT INTO drivers (user_id, verified, vehicle, number_plate, services)
       VALUES ($1, true, $2, $3, $4)`,
      [driver.id, vehicle, numberPlate, ALL_SERVICES],
    );
    driver.session.user.role = 'driver';
    if (isOnline) {
      await driver.sendRequest('PUT', '/driver/availability', { online: true });
      await driver.reportPosition(position);
    }
    return driver;
  }
}
