export interface Telemetry {
    send(report: object): void;
}
