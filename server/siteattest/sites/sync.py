from siteattest.sites.models import Site
from siteattest.sites.operations import CreateSite, UpdateSite
from siteattest.sites.schemas import SiteRow
from siteattest.sites.scope import build_site_scope
from siteattest.sync.operation import Operation
from siteattest.sync.tables import SyncTable

TABLES = [SyncTable(Site, SiteRow, build_site_scope)]
OPERATIONS: list[type[Operation]] = [CreateSite, UpdateSite]
