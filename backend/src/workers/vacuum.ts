// Rewrites a SQLite file and empties its log. Exits with 0 if it did both.
import Sqlite from "better-sqlite3";

const database = new Sqlite(process.argv[2]);
database.pragma("synchronous = FULL");
database.exec("vacuum");
const [{ busy }] = database.pragma("wal_checkpoint(truncate)") as [{ busy: number }];
database.close();
process.exit(busy);
