from siteattest.sync.operation import Operation
from siteattest.sync.tables import SyncTable

TABLES: list[SyncTable] = []
OPERATIONS: list[type[Operation]] = []
